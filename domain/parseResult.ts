export type ParseResult<Value, ErrorCode extends string = string> = { value: Value } | { errorCode: ErrorCode };
