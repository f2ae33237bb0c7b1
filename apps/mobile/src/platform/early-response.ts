/** The response to this very request, if the page sent it ahead of the app. It is given out once. */
export const takeEarlyResponse = (
  _url: RequestInfo | URL,
  _init?: RequestInit,
): Promise<Response> | undefined => undefined
