package auth

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestParseTokenAcceptsOnlyTokensLikeOurs(t *testing.T) {
	secret, now, subject := []byte("secret"), time.Now(), uuid.NewString()
	expiry := now.Add(time.Hour).Unix()
	validClaims := jwt.MapClaims{"iss": tokenIssuer, "sub": subject, "exp": expiry}

	for name, testCase := range map[string]struct {
		method      jwt.SigningMethod
		key         any
		claims      jwt.MapClaims
		expectedErr error
	}{
		"valid":           {jwt.SigningMethodHS256, secret, validClaims, nil},
		"other secret":    {jwt.SigningMethodHS256, []byte("other"), validClaims, ErrUnauthorized},
		"other algorithm": {jwt.SigningMethodHS512, secret, validClaims, ErrUnauthorized},
		"unsigned":        {jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType, validClaims, ErrUnauthorized},
		"no expiry":       {jwt.SigningMethodHS256, secret, jwt.MapClaims{"iss": tokenIssuer, "sub": subject}, ErrUnauthorized},
		"no issuer":       {jwt.SigningMethodHS256, secret, jwt.MapClaims{"sub": subject, "exp": expiry}, ErrUnauthorized},
		"no subject":      {jwt.SigningMethodHS256, secret, jwt.MapClaims{"iss": tokenIssuer, "exp": expiry}, ErrUnauthorized},
	} {
		t.Run(name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			require.NoError(t, err)

			_, err = parseToken(secret, token, now)

			assert.ErrorIs(t, err, testCase.expectedErr)
		})
	}
}
