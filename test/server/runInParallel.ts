export function runInParallel<Result>(
  count: number,
  action: (index: number) => Promise<Result>,
): Promise<Result[]> {
  return Promise.all(
    Array.from({ length: count }, (_item, index) => action(index)),
  );
}
