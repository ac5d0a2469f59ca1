import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ts from 'typescript';

import type { QuerySpec } from '@domain/collection';
import { addSearchFilter, type SearchableDocument } from '@domain/search';

export type AnyQuerySpec = QuerySpec<SearchableDocument & Record<string, unknown>>;

function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((name) => pattern.test(name))
    .map((name) => path.resolve(directory, name));
}

/** Every value of a union or boolean, and one value of any other type. */
function listSampleValues(checker: ts.TypeChecker, type: ts.Type): unknown[] {
  if (type.isUnion()) return type.types.flatMap((member) => listSampleValues(checker, member));
  if (type.isLiteral()) return [type.value];
  const samples: Record<string, unknown> = {
    string: 'id',
    'string[]': ['id'],
    number: 1,
    Date: new Date(),
    true: true,
    false: false,
  };
  const typeName = checker.typeToString(type).replace('readonly ', '');
  if (!(typeName in samples)) throw new Error(`Query parameter type ${typeName} has no sample value.`);
  return [samples[typeName]];
}

function listArgumentLists(checker: ts.TypeChecker, declaration: ts.FunctionDeclaration): unknown[][] {
  return declaration.parameters
    .map((parameter) => listSampleValues(checker, checker.getTypeAtLocation(parameter)))
    .reduce<unknown[][]>(
      (lists, values) => lists.flatMap((list) => values.map((value) => [...list, value])),
      [[]],
    );
}

/** Calls every query builder in `domain/` with every combination of arguments that can change its shape. */
export async function listQuerySpecs(): Promise<AnyQuerySpec[]> {
  const filePaths = listFiles('domain', /queries\.ts$/);
  const program = ts.createProgram(filePaths, { strict: true, module: ts.ModuleKind.Preserve, types: [] });
  const searchingSource = listFiles('src', /\.tsx?$/)
    .map((filePath) => readFileSync(filePath, 'utf8'))
    .filter((text) => text.includes('useSearchQuery('))
    .join();

  const specs: AnyQuerySpec[] = [];
  for (const filePath of filePaths) {
    const builders = (await import(filePath)) as Record<string, (...args: unknown[]) => AnyQuerySpec>;
    for (const declaration of program.getSourceFile(filePath)?.statements.filter(ts.isFunctionDeclaration) ??
      []) {
      const name = declaration.name?.text ?? '';
      const buildQuery = builders[name];
      if (buildQuery === undefined) continue;
      const variants = listArgumentLists(program.getTypeChecker(), declaration).map((args) =>
        buildQuery(...args),
      );
      specs.push(
        ...variants,
        ...(searchingSource.includes(name) ? variants.map((spec) => addSearchFilter(spec, '')) : []),
      );
    }
  }
  return specs;
}
