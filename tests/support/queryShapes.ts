// Finds every Firestore query in TypeScript sources, without running them. It follows variables,
// parameters, calls and object properties, and takes each branch and each caller in turn.

import ts from 'typescript';

/** A `name` is undefined where it is computed at run time. */
export type Clause =
  | { type: 'collection' | 'collectionGroup'; name?: string }
  | { type: 'where'; name?: string; operator?: string }
  | { type: 'orderBy'; name?: string; isDescending: boolean }
  | { type: 'unresolved' };

/** The call that each enclosing function was entered through. */
type Bindings = Map<ts.Node, { call: ts.CallExpression; bindings: Bindings }>;
type Literal = { node: ts.ObjectLiteralExpression | ts.ArrayLiteralExpression; bindings: Bindings };
type Value = string | Clause[] | Literal | undefined;

const FILTER_NAMES = ['where', 'orderBy'];
const PAGING_NAMES = [
  'limit',
  'limitToLast',
  'select',
  'startAt',
  'startAfter',
  'endAt',
  'endBefore',
];
const ITERATION_NAMES = ['map', 'flatMap', 'forEach'];

function findNodes<Node extends ts.Node>(
  root: ts.Node,
  isMatch: (node: ts.Node) => node is Node,
  entersFunctions = true,
) {
  const matches: Node[] = [];
  root.forEachChild(function visitNode(node) {
    if (isMatch(node)) matches.push(node);
    if (entersFunctions || !ts.isFunctionLike(node)) node.forEachChild(visitNode);
  });
  return matches;
}

function getCalleeName({ expression }: ts.CallExpression) {
  return ts.isPropertyAccessExpression(expression) ? expression.name.text : expression.getText();
}

const getReceiver = ({ expression }: ts.CallExpression) =>
  ts.isPropertyAccessExpression(expression) ? expression.expression : undefined;
const asText = (value: Value) => (typeof value === 'string' ? value : undefined);
const isLiteral = (value: Value): value is Literal => typeof value === 'object' && 'node' in value;

/** The app's `query(source, …constraints)`, or the last `.where()` or `.orderBy()` of a server chain. */
function isQueryCall(call: ts.CallExpression) {
  const name = getCalleeName(call);
  if (!getReceiver(call)) {
    const isPaging = (node: ts.Node) =>
      ts.isCallExpression(node) && PAGING_NAMES.includes(getCalleeName(node));
    return name === 'query' && !call.arguments.slice(1).every(isPaging);
  }
  const isContinued =
    ts.isPropertyAccessExpression(call.parent) && FILTER_NAMES.includes(call.parent.name.text);
  return FILTER_NAMES.includes(name) && !isContinued;
}

/** Thrown to evaluate again, once for each option. */
class Branch {
  constructor(
    readonly key: ts.Node,
    readonly options: readonly ts.Node[],
  ) {}
}

export function listQueryShapes(program: ts.Program): { location: string; clauses: Clause[] }[] {
  const checker = program.getTypeChecker();
  const calls = program.getSourceFiles().flatMap((file) => findNodes(file, ts.isCallExpression));
  let choices = new Map<ts.Node, ts.Node>();

  function chooseOption<Node extends ts.Node>(
    key: ts.Node,
    options: readonly Node[],
  ): Node | undefined {
    if (options.length > 1 && !choices.has(key)) throw new Branch(key, options);
    return (choices.get(key) as Node) ?? options[0];
  }

  function findDeclaration(node: ts.Node) {
    const symbol = ts.isShorthandPropertyAssignment(node.parent)
      ? checker.getShorthandAssignmentValueSymbol(node.parent)
      : checker.getSymbolAtLocation(node);
    const isImport = symbol && symbol.flags & ts.SymbolFlags.Alias;
    return (isImport ? checker.getAliasedSymbol(symbol) : symbol)?.valueDeclaration;
  }

  function findFunction(node: ts.Node) {
    const declaration = ts.isIdentifier(node) ? findDeclaration(node) : node;
    const definition =
      declaration && ts.isVariableDeclaration(declaration) ? declaration.initializer : declaration;
    return definition && (ts.isFunctionDeclaration(definition) || ts.isArrowFunction(definition))
      ? definition
      : undefined;
  }

  /** A list that is not a literal is represented by any one of its elements. */
  function evaluateElement(list: Value): Value {
    if (!isLiteral(list) || !ts.isArrayLiteralExpression(list.node)) return list;
    return evaluateNode(chooseOption(list.node, list.node.elements), list.bindings);
  }

  function evaluateMember(owner: Value, key: string | number): Value {
    if (!isLiteral(owner)) return undefined;
    const { node, bindings } = owner;
    if (ts.isArrayLiteralExpression(node)) return evaluateNode(node.elements[key], bindings);
    const property = node.properties.find(({ name }) => name?.getText() === key);
    if (property)
      return evaluateNode(
        ts.isPropertyAssignment(property) ? property.initializer : property.name,
        bindings,
      );
    return node.properties
      .filter(ts.isSpreadAssignment)
      .map(({ expression }) => evaluateMember(evaluateNode(expression, bindings), key))
      .findLast(Boolean);
  }

  function evaluateParameter(parameter: ts.ParameterDeclaration, bindings: Bindings): Value {
    const owner = parameter.parent;
    if (
      ts.isCallExpression(owner.parent) &&
      ITERATION_NAMES.includes(getCalleeName(owner.parent))
    ) {
      return evaluateElement(evaluateNode(getReceiver(owner.parent), bindings));
    }
    const isCaller = (call: ts.CallExpression) =>
      findFunction(call.expression) === owner && !ts.findAncestor(call, (node) => node === owner);
    const caller = bindings.get(owner) ?? {
      call: chooseOption(owner, calls.filter(isCaller)),
      bindings: new Map(),
    };
    if (!caller.call) return undefined;
    const callArguments = caller.call.arguments.slice(owner.parameters.indexOf(parameter));
    if (!parameter.dotDotDotToken) return evaluateNode(callArguments[0], caller.bindings);
    // An empty list has no element to build a query from.
    if (callArguments.length === 0) throw new Branch(caller.call, []);
    return evaluateNode(chooseOption(caller.call, callArguments), caller.bindings);
  }

  function evaluateDeclaration(declaration: ts.Node | undefined, bindings: Bindings): Value {
    if (!declaration) return undefined;
    if (ts.isParameter(declaration)) return evaluateParameter(declaration, bindings);
    if (ts.isBindingElement(declaration)) {
      const pattern = declaration.parent;
      const key = ts.isArrayBindingPattern(pattern)
        ? pattern.elements.indexOf(declaration)
        : (declaration.propertyName ?? declaration.name).getText();
      return evaluateMember(evaluateDeclaration(pattern.parent, bindings), key);
    }
    if (!ts.isVariableDeclaration(declaration)) return undefined;
    const statement = declaration.parent.parent;
    return ts.isForOfStatement(statement)
      ? evaluateElement(evaluateNode(statement.expression, bindings))
      : evaluateNode(declaration.initializer, bindings);
  }

  function evaluateResult(definition: ReturnType<typeof findFunction>, bindings: Bindings): Value {
    const body = definition?.body;
    if (!body || !ts.isBlock(body)) return evaluateNode(body, bindings);
    return evaluateNode(
      chooseOption(body, findNodes(body, ts.isReturnStatement, false))?.expression,
      bindings,
    );
  }

  function joinClauses(nodes: readonly ts.Node[], bindings: Bindings): Clause[] {
    return nodes.flatMap((node): Clause[] => {
      const value = evaluateNode(node, bindings);
      if (Array.isArray(value)) return value;
      const isList = isLiteral(value) && ts.isArrayLiteralExpression(value.node);
      return isList ? joinClauses(value.node.elements, value.bindings) : [{ type: 'unresolved' }];
    });
  }

  function evaluateCall(call: ts.CallExpression, bindings: Bindings): Value {
    const name = getCalleeName(call);
    const receiver = getReceiver(call);
    const getText = (index: number) => asText(evaluateNode(call.arguments.at(index), bindings));
    const appendClauses = (...clauses: Clause[]) => [
      ...joinClauses(receiver ? [receiver] : [], bindings),
      ...clauses,
    ];

    if (name === 'collection' || name === 'collectionGroup')
      return [{ type: name, name: getText(-1) }];
    if (name === 'where')
      return appendClauses({ type: name, name: getText(0), operator: getText(1) });
    if (name === 'orderBy')
      return appendClauses({ type: name, name: getText(0), isDescending: getText(1) === 'desc' });
    if (name === 'documentId') return '__name__';
    if (name === 'query' || name === 'and') return joinClauses(call.arguments, bindings);
    if (name === 'or') return evaluateNode(chooseOption(call, call.arguments), bindings);
    if (PAGING_NAMES.includes(name)) return appendClauses();
    if (receiver && ITERATION_NAMES.includes(name))
      return evaluateResult(findFunction(call.arguments[0]), bindings);
    const definition = findFunction(call.expression);
    return evaluateResult(definition, new Map(bindings).set(definition, { call, bindings }));
  }

  function evaluateNode(node: ts.Node | undefined, bindings: Bindings): Value {
    if (!node) return undefined;
    if (ts.isStringLiteralLike(node)) return node.text;
    if (ts.isIdentifier(node)) return evaluateDeclaration(findDeclaration(node), bindings);
    if (ts.isCallExpression(node)) return evaluateCall(node, bindings);
    if (ts.isObjectLiteralExpression(node) || ts.isArrayLiteralExpression(node))
      return { node, bindings };
    if (ts.isPropertyAccessExpression(node))
      return evaluateMember(evaluateNode(node.expression, bindings), node.name.text);
    if (ts.isConditionalExpression(node))
      return evaluateNode(chooseOption(node, [node.whenTrue, node.whenFalse]), bindings);
    const isWrapper =
      ts.isParenthesizedExpression(node) ||
      ts.isAsExpression(node) ||
      ts.isSatisfiesExpression(node) ||
      ts.isSpreadElement(node);
    return isWrapper ? evaluateNode(node.expression, bindings) : undefined;
  }

  function listVariants(call: ts.CallExpression, fixedChoices: typeof choices): Clause[][] {
    try {
      choices = fixedChoices;
      return [joinClauses([call], new Map())];
    } catch (error) {
      if (!(error instanceof Branch)) throw error;
      return error.options.flatMap((option) =>
        listVariants(call, new Map(fixedChoices).set(error.key, option)),
      );
    }
  }

  return calls.filter(isQueryCall).flatMap((call) => {
    const file = call.getSourceFile();
    const location = `${file.fileName}:${file.getLineAndCharacterOfPosition(call.getStart()).line + 1}`;
    return listVariants(call, new Map()).map((clauses) => ({ location, clauses }));
  });
}
