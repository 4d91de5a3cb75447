import kotlin from "@ast-grep/lang-kotlin";
import swift from "@ast-grep/lang-swift";
import { parse, registerDynamicLanguage, type SgNode } from "@ast-grep/napi";

registerDynamicLanguage({ kotlin, swift });

function findErrorNodes(node: SgNode): SgNode[] {
  return node.children().flatMap((child) => {
    // The parser recovers from a missing token by inserting a leaf of zero width.
    const isMissingToken = child.isLeaf() && child.text() === "";
    return child.kind() === "ERROR" || isMissingToken ? [child] : findErrorNodes(child);
  });
}

/** Returns 1-based line numbers. This parses `source` and does not type-check it. */
export function findSyntaxErrorLines(language: "kotlin" | "swift", source: string): number[] {
  return findErrorNodes(parse(language, source).root()).map((node) => node.range().start.line + 1);
}
