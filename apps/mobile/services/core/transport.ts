import { errorBodySchema } from '@ffm/models';
import { create, isAxiosError, isCancel, type AxiosRequestConfig } from 'axios';
import { setOnline } from '@/stores/connection';
import { ApiFailure } from '@/utils/errors';
import { serverAddress } from './serverAddress';

export const transport = create({ timeout: 15_000 });

function bodyOf(data: unknown): unknown {
  if (!(data instanceof ArrayBuffer)) return data;
  try {
    return JSON.parse(new TextDecoder().decode(data));
  } catch {
    return null;
  }
}

function failureOf(error: unknown): unknown {
  if (isCancel(error)) return new ApiFailure(499, { code: 'cancelled', message: 'Cancelled' });
  if (!isAxiosError(error)) return error;
  setOnline(error.response !== undefined);
  if (!error.response) return new ApiFailure(0, { code: 'unreachable', message: error.message });
  const { status, data } = error.response;
  // A proxy in front of the server answers in its own words.
  const foreign = { code: status === 413 ? 'too_large' : 'internal', message: error.message };
  return new ApiFailure(status, errorBodySchema.safeParse(bodyOf(data)).data ?? foreign);
}

/** Sends one request as it is, notes whether the server answered, and throws an `ApiFailure`. */
export async function send<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const address = serverAddress();
  if (!address) throw new ApiFailure(400, { code: 'invalid_server', message: 'No server address' });
  try {
    const { data } = await transport.request<Answer>({ ...config, baseURL: `${address}/api` });
    setOnline(true);
    return data;
  } catch (error) {
    throw failureOf(error);
  }
}
