export const showAddress = (path: string): void => history.replaceState(null, '', path)
