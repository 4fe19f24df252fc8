// Lays a report's texts out as HTML. Every text passes through `element`, which escapes it.
import escapeHtml from 'escape-html';
import { paginate } from './paginate';
import { reportStyles } from './reportStyles';

function element(tag, text, className = '') {
  return `<${tag} class="${className}">${escapeHtml(text)}</${tag}>`;
}

const each = (items, toHtml) => items.map(toHtml).join('');

function headerHtml({ appName, title, range }, pageLabel) {
  return `<header>
    <div>${element('h1', appName)}${element('p', title)}</div>
    <div class="figure">${element('p', range, 'range')}${element('p', pageLabel)}</div>
  </header>`;
}

function overviewHtml(figures) {
  const figureHtml = ([label, value]) =>
    `<div>${element('dt', label)}${element('dd', value)}</div>`;
  return `<dl>${each(figures, figureHtml)}</dl>`;
}

function tableHtml({ title, columns, rows }) {
  const headingHtml = (column) => element('th', column.label, column.kind);
  const cellHtml = (text, index) => element('td', text, columns[index].kind);
  const rowHtml = ({ cells, isTotal }) =>
    `<tr class="${isTotal ? 'total' : ''}">${each(cells, cellHtml)}</tr>`;

  return `${element('h2', title)}<table>
    <thead><tr>${each(columns, headingHtml)}</tr></thead>
    <tbody>${each(rows, rowHtml)}</tbody>
  </table>`;
}

export function reportHtml({ header, overview, tables }, paper, { t, language }) {
  const pages = paginate(tables);
  const pageHtml = (tablesOnPage, index) => `<section>
    ${headerHtml(header, t('report.page', { page: index + 1, pages: pages.length }))}
    ${index === 0 ? overviewHtml(overview) : ''}
    ${each(tablesOnPage, tableHtml)}
  </section>`;

  return `<!DOCTYPE html>
  <html lang="${language}">
    <head>
      <meta charset="utf-8">
      ${element('title', `${header.title}, ${header.range}`)}
      <style>${reportStyles(paper)}</style>
    </head>
    <body>${each(pages, pageHtml)}</body>
  </html>`;
}
