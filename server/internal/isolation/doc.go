// Package isolation holds the lockout/tagout rules, which docs/isolation-rules.md explains.
//
// Nothing here touches a database, the network or the clock. Callers load a Permit, call one of
// its methods with a Request, and store what changed.
package isolation
