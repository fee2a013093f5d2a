import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { outageCodeOf } from '../database/outages';
import { ApiError } from './api-error';

function refusalFor(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const fields = error.validation.slice(0, 20).map(({ instancePath, message }) => ({
      path: instancePath.slice(1).replaceAll('/', '.'),
      code: message,
    }));
    const causes = fields.map(({ path, code }) => `${path || error.validationContext}: ${code}`);
    return new ApiError('bad_request', { message: `The request is not valid (${causes.join('; ')})`, fields });
  }
  if (error.statusCode === 413) return new ApiError('too_large');
  if (error.statusCode && error.statusCode < 500) return new ApiError('bad_request', { message: error.message });
  return new ApiError(outageCodeOf(error) ?? 'internal');
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = refusalFor(error);
  if (refusal.statusCode >= 500) request.log.error({ err: error }, refusal.code);
  void reply.status(refusal.statusCode).type('application/json').send(JSON.stringify(refusal.body));
}
