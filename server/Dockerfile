FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /dosekeep-server ./cmd/server

# Provides CA certificates for SMTP and PostgreSQL, /tmp for backup transfers, and a non-root user.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /dosekeep-server /dosekeep-server
EXPOSE 8080
ENTRYPOINT ["/dosekeep-server"]
