export function LinkAccountScreen(): null {
  return null;
}
