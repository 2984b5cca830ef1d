const INTRODUCTION = `# Third-party notices

Larkbell includes the font, icons and libraries below, and shows the same notices under Settings > Licenses.
\`node scripts/licenses/generateLicenses.js\` writes both from the release bundles; run it after changing a dependency.
`;

const formatNotice = ({ name, license, text }) =>
  `### ${name}\n\nLicense: ${license}\n\n\`\`\`text\n${text}\n\`\`\`\n`;

/** The content of THIRD_PARTY_NOTICES.md. */
const formatNotices = ({ assets, libraries }) =>
  [
    INTRODUCTION,
    '## Font and icons\n',
    ...assets.map(formatNotice),
    '## Libraries\n',
    ...libraries.map(formatNotice),
  ].join('\n');

module.exports = { formatNotices };
