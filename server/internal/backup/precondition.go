package backup

import "strings"

// Precondition holds an upload's If-Match and If-None-Match values. An empty one always holds.
type Precondition struct {
	IfMatch     string
	IfNoneMatch string
}

// checkReplacement reports whether next may replace current, which is nil without a backup.
func checkReplacement(current *Metadata, next Metadata, precondition Precondition) error {
	if precondition.IfMatch != "" && !matchesETag(precondition.IfMatch, current) {
		return ErrPreconditionFailed
	}
	if matchesETag(precondition.IfNoneMatch, current) {
		return ErrPreconditionFailed
	}
	if current != nil && next.SchemaVersion < current.SchemaVersion {
		return ErrOlderSchema
	}
	return nil
}

// matchesETag ignores the weak prefix, which proxies add when they recompress a response.
func matchesETag(etagList string, current *Metadata) bool {
	if current == nil {
		return false
	}
	for etag := range strings.SplitSeq(etagList, ",") {
		etag = strings.TrimPrefix(strings.TrimSpace(etag), "W/")
		if etag == "*" || etag == current.ETag {
			return true
		}
	}
	return false
}
