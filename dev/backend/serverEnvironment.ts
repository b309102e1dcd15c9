interface ServerOptions {
  databaseUrl: string;
  httpAddress: string;
  smtpPort: number;
  previewOrigin: string;
}

/** The Go server's settings for development and end-to-end tests. */
export function buildServerEnvironment(options: ServerOptions): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    HTTP_ADDR: options.httpAddress,
    CORS_ALLOWED_ORIGINS: options.previewOrigin,
    JWT_SECRET: 'dosekeep-development-secret-not-for-production',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_TLS: 'none',
    SMTP_FROM: 'Dosekeep <no-reply@dosekeep.test>',
  };
}
