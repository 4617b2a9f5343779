import ts from 'typescript';

interface ModuleDeclaration {
  name: string | undefined;
  functions: Map<string | undefined, { isAsync: boolean; parameterCount: number }>;
  events: Set<string>;
}

// Each pattern matches `Function("name") {` or `AsyncFunction("name") {`, and the closure's parameter list.
const FUNCTION_PATTERNS = {
  kotlin: /\b(Async)?Function(?:<.*>)?\("(\w+)"\)\s*\{(\s*\w+:[^{}]*?->)?/g,
  swift: /\b(Async)?Function\("(\w+)"\)\s*\{(\s*\([^)]*\))?/g,
};

/** Reads the Expo module definition in `source`. */
export function parseNativeDeclaration(language: 'kotlin' | 'swift', source: string): ModuleDeclaration {
  const functions: ModuleDeclaration['functions'] = new Map();
  for (const [, asyncPrefix, name, parameterList] of source.matchAll(FUNCTION_PATTERNS[language])) {
    const parameterCount = parameterList?.match(/\b[a-z_]\w*:/g)?.length ?? 0;
    functions.set(name, { isAsync: asyncPrefix !== undefined, parameterCount });
  }
  const eventList = /\bEvents\(([^)]*)\)/.exec(source)?.[1];
  return {
    name: /\bName\("(\w+)"\)/.exec(source)?.[1],
    functions,
    events: new Set(eventList?.match(/\w+/g)),
  };
}

/** Reads the NativeModule class in `source`, and the type alias whose name ends in "Events". */
export function parseTypeScriptDeclaration(source: string): ModuleDeclaration {
  const { statements } = ts.createSourceFile('index.ts', source, ts.ScriptTarget.Latest, true);
  const methods = statements
    .filter(ts.isClassDeclaration)
    .flatMap(({ members }) => members.filter(ts.isMethodDeclaration));
  const events = statements
    .filter(ts.isTypeAliasDeclaration)
    .filter(({ name }) => name.text.endsWith('Events'))
    .flatMap(({ type }) => (ts.isTypeLiteralNode(type) ? type.members.filter(ts.isPropertySignature) : []));

  const functions: ModuleDeclaration['functions'] = new Map();
  for (const { name, parameters, type } of methods) {
    const isAsync = type?.getText().startsWith('Promise<') ?? false;
    functions.set(name.getText(), { isAsync, parameterCount: parameters.length });
  }
  return {
    name: /requireNativeModule<\w+>\('(\w+)'\)/.exec(source)?.[1],
    functions,
    events: new Set(events.map(({ name }) => name.getText())),
  };
}
