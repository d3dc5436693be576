// PLACEHOLDER: the owner overwrites this file.
export default function Placeholder() {
  return null;
}
