export function getNow() {
  return new Date().toISOString();
}
