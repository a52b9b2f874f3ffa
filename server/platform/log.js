/** Database errors carry the offending row in `detail`, so only these fields are ever logged. */
export const describeError = (error) => ({
  type: error.name,
  code: error.code,
  message: error.message,
  stack: error.stack,
  cause: error.cause?.message,
});
