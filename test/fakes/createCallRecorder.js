/** A service whose methods return nothing. `calls` lists the method names in call order. */
export function createCallRecorder(methodNames) {
  const recorder = { calls: [] };
  for (const methodName of methodNames) {
    recorder[methodName] = async () => {
      recorder.calls.push(methodName);
    };
  }
  return recorder;
}
