import { LIGHT } from '../../constants/palettes';

// The margins are each page's padding, because Android and iOS set page margins in different ways.
export function reportStyles(paper) {
  return `
    @page { size: ${paper.name}; margin: 0 }
    * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact }
    body {
      color: ${LIGHT.text};
      font: 11px/12px -apple-system, Roboto, Helvetica, Arial, sans-serif;
      font-variant-numeric: tabular-nums;
      -webkit-text-size-adjust: none;
    }
    section { padding: 44px 48px 0 }
    section + section { page-break-before: always }

    header {
      display: flex; justify-content: space-between; align-items: flex-end;
      padding-bottom: 8px; border-bottom: 2px solid ${LIGHT.blue};
    }
    header p { line-height: 16px; color: ${LIGHT.quietText} }
    h1 { font-size: 20px; line-height: 24px; color: ${LIGHT.blue} }
    .range { font-size: 14px; line-height: 20px; font-weight: 700; color: inherit }

    dl {
      display: flex; flex-wrap: wrap; justify-content: space-between;
      margin-top: 14px; padding: 14px 16px; border-radius: 8px;
      background: ${LIGHT.blueContainer};
    }
    dt { color: ${LIGHT.quietText} }
    dd { font-size: 14px; line-height: 20px; font-weight: 700 }
    dl div:first-child { width: 100%; margin-bottom: 10px }
    dl div:first-child dd { font-size: 26px; line-height: 32px; color: ${LIGHT.onBlueContainer} }

    h2 { padding: 28px 0 6px; font-size: 14px; line-height: 18px }
    table { width: 100%; border-collapse: collapse }
    th, td { height: 26px; padding: 0 6px; text-align: left; white-space: nowrap }
    th { color: ${LIGHT.quietText}; border-bottom: 1px solid ${LIGHT.border} }
    td { border-bottom: 1px solid ${LIGHT.hairline} }
    .name { white-space: normal; overflow-wrap: anywhere }
    .figure { text-align: right }
    .total td { font-weight: 700; background: ${LIGHT.card} }
  `;
}
