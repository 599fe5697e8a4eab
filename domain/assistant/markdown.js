import { Lexer } from 'marked';

// GitHub's dialect would strike through the text between two tildes, as in "~20 mm to ~25 mm".
const LEXER_OPTIONS = { gfm: false };

// The lexer leaves `**` as text while the closing pair is still to arrive, and beside Chinese or
// Japanese punctuation.
function splitAtBoldMarks(text, isBold) {
  return text.split('**').map((part, index) => ({ text: part, isBold: isBold || index % 2 === 1 }));
}

function listSpans(tokens, isBold) {
  return tokens.flatMap((token) => {
    if (token.tokens) return listSpans(token.tokens, isBold || token.type === 'strong');
    if (token.type === 'br') return { text: '\n', isBold };
    return splitAtBoldMarks(token.text, isBold);
  });
}

function listItemBlocks(list, depth) {
  return list.items.flatMap((item, index) => {
    const marker = list.ordered ? `${list.start + index}.` : '•';
    const [firstBlock, ...otherBlocks] = listBlocks(item.tokens, depth + 1);
    return firstBlock ? [{ marker, ...firstBlock }, ...otherBlocks] : [];
  });
}

function listBlocks(tokens, depth) {
  return tokens.flatMap((token) => {
    if (token.type === 'list') return listItemBlocks(token, depth);
    if (token.type === 'blockquote') return listBlocks(token.tokens, depth);
    if (!token.text) return [];
    const spans = listSpans([token], token.type === 'heading');
    return { depth, spans: spans.filter((span) => span.text !== '') };
  });
}

/**
 * Flattens a reply to `[{ depth, marker?, spans: [{ text, isBold }] }]`, where `depth` counts the
 * enclosing lists. Links and images keep only their label, and HTML stays text.
 */
export function parseMarkdown(text) {
  return listBlocks(Lexer.lex(text, { ...LEXER_OPTIONS }), 0);
}
