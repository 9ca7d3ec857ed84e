/** Caches every result for as long as the returned function is referenced. */
export function memoizeByArgument<Argument, Result extends NonNullable<unknown>>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const resultByArgument = new Map<Argument, Result>();
  return (argument) => {
    let result = resultByArgument.get(argument);
    if (result === undefined) {
      result = compute(argument);
      resultByArgument.set(argument, result);
    }
    return result;
  };
}
