/** The site on 2 March 2027, the day on which the fixtures are scanned, and parents with children. */

export const MIA = { name: 'Mia', birthDate: '2022-10-10', color: '#E91E63' };
export const LEO = { name: 'Leo', birthDate: '2020-01-15', color: '#00897B' };

export async function setStage(site, browser) {
  await site.skipTo('2027-03-02T09:00:00Z');
  return {
    /** Signs in on a new phone. Without `join`, founds a family with these children. */
    async parent({ children = [LEO], join = null, phone = {} } = {}) {
      const api = await site.signIn();
      const { body: family } = await (join
        ? api.post('/family/join', { code: join.family.inviteCode })
        : api.post('/family', { name: 'Test' }));
      for (const child of join ? [] : children) await api.saveChild(child);
      const page = await site.open(api, { permissions: ['camera'], ...phone });
      return { api, page, context: page.context(), family };
    },

    /** A notice as a school would send it, in a PDF with a text layer. */
    async pdf(html) {
      const page = await browser.newPage();
      await page.setContent(
        `<style>body{font:12pt/1.5 sans-serif;margin:40pt}table{border-collapse:collapse;width:100%}
         td,th{border:1px solid;padding:4pt 8pt;text-align:left}tr{break-inside:avoid}</style>${html}`,
      );
      const buffer = await page.pdf({ format: 'Letter' });
      await page.close();
      return { name: 'notice.pdf', mimeType: 'application/pdf', buffer };
    },
  };
}
