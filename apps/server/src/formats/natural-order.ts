const collator = new Intl.Collator("en", { numeric: true });

function splitPath(path: string): string[] {
  return path.replace(/\.[^./]*$/, "").split("/");
}

/** Orders "2.jpg" before "10.jpg" and "10.jpg" before "10-b.jpg", one path segment at a time. */
export function comparePaths(first: string, second: string): number {
  const firstSegments = splitPath(first);
  const secondSegments = splitPath(second);
  for (const [index, segment] of firstSegments.entries()) {
    const order = collator.compare(segment, secondSegments[index] ?? "");
    if (order !== 0) return order;
  }
  return firstSegments.length - secondSegments.length || collator.compare(first, second);
}
