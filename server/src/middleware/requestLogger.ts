import { randomUUID } from 'node:crypto';
import type { Request, RequestHandler, Response } from 'express';
import { type Logger, stdSerializers } from 'pino';
import { pinoHttp } from 'pino-http';

export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp({
    logger,
    genReqId: () => randomUUID(),
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    wrapSerializers: false,
    // Headers and bodies hold tokens and passwords, so only these properties are logged.
    serializers: {
      req: ({ id, method, url, ip }: Request) => ({ id, method, url, ip }),
      res: ({ statusCode }: Response) => ({ statusCode }),
      err: stdSerializers.err,
    },
  });
}
