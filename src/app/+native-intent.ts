const FILE_URI_PATTERN = /^(file|content):/i;

/** Routes a file that another app sent to the import screen. expo-router calls this for every incoming URL. */
export function redirectSystemPath({ path }: { path: string }): string {
  if (!FILE_URI_PATTERN.test(path)) return path;
  // The router decodes a parameter twice, which would corrupt the URI's own percent escapes.
  return `/import?${new URLSearchParams({ uri: path.replaceAll('%', '%25') })}`;
}
