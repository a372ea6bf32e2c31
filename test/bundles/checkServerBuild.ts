import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import typescript from 'typescript';
import { REPOSITORY_ROOT } from './commands';
import { assertReleaseSources } from './sources';

const WORKSPACES = ['server', 'contract'];

function listOutputPaths(workspace: string): string[] {
  const outputDirectory = path.join(workspace, 'dist');
  return readdirSync(path.join(REPOSITORY_ROOT, outputDirectory), {
    recursive: true,
    encoding: 'utf8',
  })
    .filter(fileName => fileName.endsWith('.js'))
    .map(fileName => path.join(outputDirectory, fileName));
}

function listRelativeImports(outputPath: string): string[] {
  const code = readFileSync(path.join(REPOSITORY_ROOT, outputPath), 'utf8');
  const { importedFiles } = typescript.preProcessFile(
    code,
    /* readImportFiles */ true,
    /* detectJavaScriptImports */ true,
  );
  return importedFiles
    .filter(({ fileName }) => fileName.startsWith('.'))
    .map(({ fileName }) => path.join(path.dirname(outputPath), fileName));
}

/** Builds the production server and returns a summary. */
export function checkServerBuild(): string {
  execFileSync('npm', ['run', '--silent', 'build'], {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
  });
  const outputPaths = WORKSPACES.flatMap(listOutputPaths);
  const importedPaths = outputPaths.flatMap(listRelativeImports);
  assertReleaseSources([...outputPaths, ...importedPaths], WORKSPACES);
  return `${outputPaths.length} modules`;
}
