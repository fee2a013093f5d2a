import type { Endpoint, RequestOf, ResponseOf } from '@ffm/models';
import type { AxiosRequestConfig } from 'axios';
import { useSession } from '@/stores/session';
import { ApiFailure } from '@/utils/errors';
import { saveFile } from './saveFile';
import { accessToken } from './tokens';
import { send } from './transport';

const LONG_TIMEOUT_MS = 10 * 60_000;

export interface CallOptions {
  signal?: AbortSignal;
  /** For work that may take minutes, such as a commit. */
  slow?: boolean;
  /** A bearer token other than the session's, such as the inbox token. */
  token?: string;
}

/** The request may be left out where the call takes nothing. */
type CallArguments<E extends Endpoint> = keyof RequestOf<E> extends never
  ? [request?: RequestOf<E>, options?: CallOptions]
  : [request: RequestOf<E>, options?: CallOptions];

interface AnyRequest {
  params?: Record<string, string>;
  query?: object;
  body?: unknown;
}

async function perform<Answer>(
  { method, path, access }: Endpoint,
  { params = {}, query, body }: AnyRequest = {},
  { signal, slow, token }: CallOptions = {},
  extra: AxiosRequestConfig = {},
): Promise<Answer> {
  const { networkId } = useSession.getState();
  const sendWith = (bearer?: string): Promise<Answer> =>
    send({
      method,
      url: path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? '')),
      params: query,
      data: body,
      signal,
      ...(slow && { timeout: LONG_TIMEOUT_MS }),
      ...extra,
      headers: {
        ...(bearer && { Authorization: `Bearer ${bearer}` }),
        ...(networkId && { 'X-Network-Id': networkId }),
        // Left alone, axios calls an empty POST a form.
        ...(body === undefined && { 'Content-Type': false }),
        ...extra.headers,
      },
    });
  if (token || access === 'public') return sendWith(token);

  const first = await accessToken();
  try {
    return await sendWith(first);
  } catch (error) {
    if (!(error instanceof ApiFailure && error.status === 401)) throw error;
    return sendWith(await accessToken(first));
  }
}

export function call<E extends Endpoint>(endpoint: E, ...[request, options]: CallArguments<E>): Promise<ResponseOf<E>> {
  return perform(endpoint, request as AnyRequest, options);
}

export type Service<Group extends Record<string, Endpoint>> = {
  [Name in keyof Group]: (...args: CallArguments<Group[Name]>) => Promise<ResponseOf<Group[Name]>>;
};

/** A function for each call of a group of endpoints. */
export function serviceFor<Group extends Record<string, Endpoint>>(group: Group): Service<Group> {
  const calls = Object.entries(group).map(([name, endpoint]) => [
    name,
    (request?: AnyRequest, options?: CallOptions) => perform(endpoint, request, options),
  ]);
  return Object.fromEntries(calls) as Service<Group>;
}

/** As the document picker gives it. On the web it also holds the browser's `File`. */
export interface UploadFile {
  uri: string;
  name: string;
  mimeType?: string;
  file?: Blob;
}

export interface Upload {
  fields: Record<string, string | undefined>;
  files: UploadFile[];
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** Sends the fields, then each file as a part named `file`. */
export function upload<E extends Endpoint>(
  endpoint: E,
  { fields, files, onProgress, signal }: Upload,
): Promise<ResponseOf<E>> {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) if (value !== undefined) form.append(name, value);
  for (const { file, uri, name, mimeType = 'application/octet-stream' } of files) {
    // React Native streams a part from its address.
    if (file) form.append('file', file, name);
    else form.append('file', { uri, name, type: mimeType } as unknown as Blob);
  }
  const extra: AxiosRequestConfig = {
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => onProgress?.(Math.min(progress, 1)),
  };
  return perform(endpoint, { body: form }, { signal, slow: true }, extra);
}

/** Fetches a file and hands it to the user. */
export async function download<E extends Endpoint>(
  endpoint: E,
  request: RequestOf<E>,
  file: { name: string; mimeType: string },
): Promise<void> {
  const bytes = await perform<ArrayBuffer>(
    endpoint,
    request as AnyRequest,
    { slow: true },
    { responseType: 'arraybuffer' },
  );
  await saveFile({ ...file, content: new Uint8Array(bytes) });
}
