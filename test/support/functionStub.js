const NO_INVITATIONS = { invitations: [], needsVerification: false };

/** Returns a `callFunction` that runs `handlersByName[name](parameters)`. */
export function createFunctionStub(handlersByName) {
  const handlers = { listInvites: () => NO_INVITATIONS, ...handlersByName };
  return async (name, parameters) => handlers[name](parameters);
}
