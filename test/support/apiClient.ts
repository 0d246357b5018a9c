export interface RequestOptions {
  headers?: Record<string, string>;
  /** Sent as it is, so it may be malformed. */
  body?: string;
}

/** Creates a JSON client that resolves for every HTTP status. */
export function createApiClient(baseUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, { headers, body }: RequestOptions = {}) {
    const response = await fetch(baseUrl + path, {
      method,
      body,
      headers: {
        ...(token !== undefined && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const text = await response.text();
    const isJson = response.headers.get('content-type')?.startsWith('application/json');
    return { status: response.status, headers: response.headers, body: isJson ? JSON.parse(text) : text };
  }

  return {
    sendRequest,
    get: (path: string) => sendRequest('GET', path),
    delete: (path: string) => sendRequest('DELETE', path),
    post: (path: string, body?: unknown) => sendRequest('POST', path, { body: JSON.stringify(body) }),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, { body: JSON.stringify(body) }),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
export type ApiResponse = Awaited<ReturnType<ApiClient['get']>>;
