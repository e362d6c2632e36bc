// Mustache escapes every value, so the worker's text stays text. Each section is a table of cells,
// and each cell a list of lines.
export const TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{fileName}}</title>
<style>
  @page { size: Letter; margin: 0.6in; @bottom-right { content: counter(page) " / " counter(pages); font: 8pt sans-serif; } }
  body { margin: 0; font: 9.5pt/1.3 Helvetica, Arial, sans-serif; color: #000; background: #fff; }
  h1 { font-size: 17pt; margin: 0 0 14pt; }
  h2 { font-size: 12pt; margin: 14pt 0 4pt; page-break-after: avoid; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  thead { display: table-header-group; }
  tr, p { page-break-inside: avoid; }
  th, td { border: 0.5pt solid #000; padding: 3pt 5pt; text-align: left; vertical-align: top; overflow-wrap: break-word; }
  th { border-bottom-width: 1.5pt; }
  p { margin: 4pt 0; }
  .strong { font-weight: bold; }
  .blank { display: inline-block; width: 60%; border-bottom: 0.75pt solid #000; }
</style>
</head>
<body>
<h1>{{title}}</h1>
<p>{{workerName}}: <span class="blank"></span></p>
{{#sections}}
{{#heading}}<h2>{{.}}</h2>{{/heading}}
{{#rows.length}}<table>
<colgroup>{{#widths}}<col style="width: {{.}}%">{{/widths}}</colgroup>
{{#columns.length}}<thead><tr>{{#columns}}<th>{{.}}</th>{{/columns}}</tr></thead>{{/columns.length}}
<tbody>{{#rows}}<tr>{{#cells}}<td>{{#lines}}<div{{#strong}} class="strong"{{/strong}}>{{text}}</div>{{/lines}}</td>{{/cells}}</tr>
{{/rows}}</tbody>
</table>{{/rows.length}}
{{#note}}<p>{{.}}</p>{{/note}}
{{/sections}}
</body>
</html>`;
