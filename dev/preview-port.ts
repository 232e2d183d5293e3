/** The storage server listens on the next port. */
export const PREVIEW_PORT = Number(process.env.PORT ?? 8081);
