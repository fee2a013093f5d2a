import {
  OperatorNode,
  PostgresQueryCompiler,
  PrimitiveValueListNode,
  SqliteQueryCompiler,
  type BinaryOperationNode,
} from 'kysely';

// `where(column, 'in', values)` binds its list as one value. It may then be empty or of any length,
// and the statement's text stays the same, so it is prepared once.

function valueListOf({ operator, rightOperand }: BinaryOperationNode): { negated: boolean; values: unknown } | null {
  if (!OperatorNode.is(operator) || !PrimitiveValueListNode.is(rightOperand)) return null;
  if (operator.operator !== 'in' && operator.operator !== 'not in') return null;
  return { negated: operator.operator === 'not in', values: rightOperand.values };
}

export class SqliteListCompiler extends SqliteQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = valueListOf(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(`${list.negated ? ' not' : ''} in (select value from json_each(`);
    this.appendValue(JSON.stringify(list.values));
    this.append('))');
  }
}

export class PostgresListCompiler extends PostgresQueryCompiler {
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const list = valueListOf(node);
    if (!list) return super.visitBinaryOperation(node);
    this.visitNode(node.leftOperand);
    this.append(list.negated ? ' <> all(' : ' = any(');
    this.appendValue(list.values);
    this.append(')');
  }
}
