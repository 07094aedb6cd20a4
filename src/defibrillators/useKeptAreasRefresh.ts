export function useKeptAreasRefresh(): void {}
