interface Resource {
  dispose(): void;
}

export type Own = <Each extends Resource | null>(resource: Each) => Each;

/** On the web, Skia's objects live outside the garbage collector. This frees all that `work` takes. */
export function owning<Result>(work: (own: Own) => Result) {
  const resources: (Resource | null)[] = [];
  try {
    return work((resource) => {
      resources.push(resource);
      return resource;
    });
  } finally {
    for (const resource of resources.reverse()) resource?.dispose();
  }
}
