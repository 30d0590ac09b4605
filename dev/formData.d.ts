// dev/ is checked with the DOM's types, but imports app code that is written
// for React Native's FormData, which also takes a file by its URI.
interface FormData {
  append(name: string, value: Blob | { uri: string }): void;
}
