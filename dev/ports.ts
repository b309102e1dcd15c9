/** The ports of `npm run dev`. */
export const DEV_PORTS = {
  api: 8080,
  metro: 8081,
  preview: 8082,
  smtp: 1025,
  inbox: 8025,
} as const;
