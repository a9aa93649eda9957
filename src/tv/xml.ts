import { EntityDecoder } from "@nodable/entities";
import { XMLParser } from "fast-xml-parser";

import { TvError } from "./errors";

export interface XmlElement {
  /** Lower case and without a namespace prefix, since devices vary in both. */
  name: string;
  /** The element's own text, trimmed. */
  text: string;
  children: XmlElement[];
}

/** A node of the parser's ordered output: `{ "#text": text }` or `{ [tagName]: childNodes }`. */
interface ParsedNode {
  [name: string]: string | ParsedNode[];
}

/** Parsing blocks the JavaScript thread. A large service description has about 1,000 tags. */
const MAX_TAG_COUNT = 10_000;

const parser = new XMLParser({
  preserveOrder: true,
  removeNSPrefix: true,
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Decodes numeric references too, and ignores entities that a DOCTYPE declares.
  entityDecoder: new EntityDecoder({ onInputEntity: () => "block" }),
});

// XML 1.0 cannot represent other characters, even as references.
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function createElement(name: string, nodes: ParsedNode[]): XmlElement {
  const children: XmlElement[] = [];
  let text = "";
  for (const [tagName, content] of nodes.flatMap((node) => Object.entries(node))) {
    if (typeof content === "string") text += content;
    else children.push(createElement(tagName, content));
  }
  return { name: name.toLowerCase(), text: text.trim(), children };
}

/** Returns the document node, whose children are the top-level elements. Drops attributes. */
export function parseXml(xml: string): XmlElement {
  if (xml.split("<", MAX_TAG_COUNT + 1).length > MAX_TAG_COUNT) {
    throw new TvError("invalidResponse", `Response has ${MAX_TAG_COUNT} or more XML tags`);
  }
  try {
    return createElement("", parser.parse(xml));
  } catch (cause) {
    throw new TvError("invalidResponse", "Response is not well-formed XML", { cause });
  }
}

export function findChildren(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.filter((child) => child.name === name.toLowerCase());
}

/** In document order. */
export function findDescendants(parent: XmlElement, name: string): XmlElement[] {
  return parent.children.flatMap((child) => {
    const descendants = findDescendants(child, name);
    return child.name === name.toLowerCase() ? [child, ...descendants] : descendants;
  });
}

/** Empty when `parent` has no such child. */
export function getChildText(parent: XmlElement, name: string): string {
  return findChildren(parent, name)[0]?.text ?? "";
}

/** Escapes element content. Quotation marks stay literal, which some TVs require of metadata. */
export function escapeXmlText(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, "")
    .replaceAll("&", "&amp;")
    .replaceAll("<", "&lt;")
    .replaceAll(">", "&gt;");
}

export function escapeXmlAttribute(value: string): string {
  return escapeXmlText(value).replaceAll('"', "&quot;");
}

/** Returns one element per entry of `values`, in order, with the value as escaped text. */
export function buildXmlElements(values: Record<string, string | number>): string {
  return Object.entries(values)
    .map(([name, value]) => `<${name}>${escapeXmlText(String(value))}</${name}>`)
    .join("");
}
