/** @type {import('@rtk-query/codegen-openapi').ConfigFile} */
module.exports = {
  schemaFile: './server/api/openapi.yaml',
  apiFile: './src/services/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/services/api/endpoints.generated.ts',
  exportName: 'api',
  prettierConfigFile: './.prettierrc.js',
  hooks: true,
  tag: true,
  // RTK Query merges a query into an identical one in flight. Sync needs a
  // response that was read after the call, so these reads are mutations.
  endpointOverrides: [
    { pattern: ['getChanges', 'listPermitSnapshots'], type: 'mutation' },
  ],
};
