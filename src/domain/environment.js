/** Throws an error that names each of the variables `names` that has no value in `environment`. */
export function requireVariables(environment, names = Object.keys(environment)) {
  const missingNames = names.filter((name) => !environment[name]);
  if (missingNames.length > 0) {
    throw new Error(`Missing environment variables: ${missingNames.join(', ')}. See .env.example.`);
  }
}
