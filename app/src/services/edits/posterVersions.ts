/**
 * Tracks the `updatedAt` values that this phone's own edits produced, so that
 * its later edits do not conflict with them. Another phone's edit is never
 * recorded here, and therefore still causes a conflict.
 */
export function createPosterVersions() {
  const successorsByPoster = new Map<string, Map<string, string>>();

  function resolveVersion(posterId: string, version: string): string {
    const successor = successorsByPoster.get(posterId)?.get(version);
    return successor ? resolveVersion(posterId, successor) : version;
  }

  function recordVersion(posterId: string, base: string, successor: string) {
    if (successor <= base) return;
    const successors =
      successorsByPoster.get(posterId) ?? new Map<string, string>();
    successorsByPoster.set(posterId, successors.set(base, successor));
  }

  return { resolveVersion, recordVersion };
}

export type PosterVersions = ReturnType<typeof createPosterVersions>;
