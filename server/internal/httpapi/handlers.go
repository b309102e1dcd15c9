package httpapi

import (
	"context"

	"dosekeep/server/api"
)

// handlers implements api.StrictServerInterface. Returned errors go to writeError.
type handlers struct {
	Dependencies
}

func (h *handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	if err := h.Auth.RequestCode(ctx, request.Body.Email); err != nil {
		return nil, err
	}
	return api.RequestCode204Response{}, nil
}

func (h *handlers) VerifyCode(ctx context.Context, request api.VerifyCodeRequestObject) (api.VerifyCodeResponseObject, error) {
	session, err := h.Auth.VerifyCode(ctx, request.Body.Email, request.Body.Code)
	if err != nil {
		return nil, err
	}
	return api.VerifyCode200JSONResponse{Token: session.Token, UserId: session.AccountID}, nil
}

func (h *handlers) DeleteAccount(ctx context.Context, _ api.DeleteAccountRequestObject) (api.DeleteAccountResponseObject, error) {
	if err := h.Auth.DeleteAccount(ctx, getAccountID(ctx)); err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, nil
}

func (h *handlers) GetBackupMetadata(ctx context.Context, _ api.GetBackupMetadataRequestObject) (api.GetBackupMetadataResponseObject, error) {
	metadata, err := h.Backups.GetMetadata(ctx, getAccountID(ctx))
	if err != nil {
		return nil, err
	}
	return api.GetBackupMetadata200JSONResponse{
		Headers: api.GetBackupMetadata200ResponseHeaders{ETag: metadata.ETag},
		Body: api.BackupMetadata{
			SchemaVersion: metadata.SchemaVersion,
			CreatedAt:     metadata.CreatedAt.UTC(),
			SizeBytes:     metadata.SizeBytes,
		},
	}, nil
}

func (h *handlers) SearchDrugs(_ context.Context, request api.SearchDrugsRequestObject) (api.SearchDrugsResponseObject, error) {
	names, err := h.Drugs.Search(request.Params.Q)
	if err != nil {
		return nil, err
	}
	response := make(api.SearchDrugs200JSONResponse, len(names))
	for index, name := range names {
		response[index].Name = name
	}
	return response, nil
}

func (h *handlers) GetHealth(ctx context.Context, _ api.GetHealthRequestObject) (api.GetHealthResponseObject, error) {
	if err := h.DB.Ping(ctx); err != nil {
		return nil, err
	}
	return api.GetHealth200Response{}, nil
}
