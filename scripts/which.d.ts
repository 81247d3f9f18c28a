// The package has no types. The icon generator uses it through e2e/support/browserOptions.ts.
declare module 'which' {
  const which: { sync: (command: string, options: { nothrow: true }) => string | null };
  export default which;
}
