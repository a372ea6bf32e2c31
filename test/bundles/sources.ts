const TEST_FILE_PATTERN = /\.test\.[jt]sx?$/;
const DEPENDENCY_PATTERN = /(^|\/)node_modules\//;

/**
 * Throws unless every path is a dependency or a non-test file in one of
 * `workspaces`. Paths are relative to the repository root.
 */
export function assertReleaseSources(
  sourcePaths: string[],
  workspaces: string[],
): void {
  const unexpectedPaths = sourcePaths
    .filter(sourcePath => !DEPENDENCY_PATTERN.test(sourcePath))
    .filter(
      sourcePath =>
        TEST_FILE_PATTERN.test(sourcePath) ||
        !workspaces.some(workspace => sourcePath.startsWith(`${workspace}/`)),
    );
  if (unexpectedPaths.length > 0) {
    throw new Error(`A release build contains ${unexpectedPaths.join(', ')}`);
  }
}
