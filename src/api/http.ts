import { SECOND_MS } from '@halewise/core/time/durations';
import axios, { type AxiosRequestConfig } from 'axios';
import type { z } from 'zod';
import type { DataDevice } from '@/src/device/device';
import { errorFromAnswer, unreachable, type ApiError } from './api-error';

const TIMEOUT_MS = 15 * SECOND_MS;

export interface ApiRequest<Answer = unknown> extends AxiosRequestConfig {
  url: string;
  /** The contract that the answer must meet; `noContent` for a 204. */
  answer: z.ZodType<Answer>;
}

export interface Http {
  baseUrl: string;
  /** Throws an `ApiError`. */
  request<Answer>(request: ApiRequest<Answer>): Promise<Answer>;
  /** For downloads that the phone's file system makes itself. */
  authHeaders(): Record<string, string>;
}

export interface Credentials {
  token(): string | null;
  onRejected(error: ApiError): void;
}

export function createHttp(device: DataDevice, baseUrl: string, credentials: Credentials): Http {
  const client = axios.create({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    adapter: device.httpAdapter,
    timeout: TIMEOUT_MS,
    validateStatus: null,
  });

  function authHeaders(): Record<string, string> {
    const token = credentials.token();
    return token ? { Authorization: `Bearer ${token}` } : {};
  }

  async function request<Answer>({ answer, ...config }: ApiRequest<Answer>): Promise<Answer> {
    const tokenSent = credentials.token();
    const isOwnToken = !config.headers?.Authorization;
    const headers = { ...authHeaders(), ...config.headers };
    const response = await client.request({ ...config, headers }).catch(() => Promise.reject(unreachable()));
    // An answer meant for someone who has since signed out must not reach the next person.
    if (isOwnToken && tokenSent && tokenSent !== credentials.token()) throw unreachable();

    const parsed = answer.safeParse(response.status === 204 ? undefined : response.data);
    if (response.status < 300 && parsed.success) return parsed.data;

    const error = errorFromAnswer(response.status, response.data);
    if (error.status === 401 && isOwnToken && tokenSent) credentials.onRejected(error);
    throw error;
  }

  return { baseUrl, request, authHeaders };
}
