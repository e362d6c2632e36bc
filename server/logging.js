/** Logs name routes and kinds of failure only: URLs and error messages can quote contacts and records. */
export const loggerOptions = ({ local }) => ({
  level: local ? 'error' : 'info',
  serializers: {
    req: (request) => ({ method: request.method, route: request.routeOptions?.url }),
    err: (error) => ({
      type: error.name,
      code: error.code,
      at: error.stack?.split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line)),
    }),
  },
});
