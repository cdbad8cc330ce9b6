name: Nevirapine
ingredients: [nevirapine]
route: oral
class: HIV medicine
category: infections
otherNames: [NVP]
brands: [Viramune, Viramune XR]
setId: 2620b114-f53f-44f1-8708-697e86343090
boxedWarning: It can cause fatal liver damage and skin reactions, mostly in the first eighteen weeks and more often in women with higher CD4 counts. Get emergency care for a rash with fever or blisters, or for yellow skin.
uses: Treats HIV in combination with other medicines.
dosage: Adults take one 200 mg ordinary tablet a day for the first 14 days, which lowers the risk of rash, then one 400 mg slow-release tablet a day or the ordinary tablet twice a day. Do not step up while you have a rash, and ask before restarting after a break.
doseFacts:
  - { label: First 14 days, value: 200 mg a day }
  - { label: 'Then, slow-release', value: 400 mg a day }
interactions: It lowers the levels of methadone, ketoconazole, itraconazole and several HIV medicines, and can alter warfarin. Rifampicin and St John's wort weaken it.
warnings: Frequent liver tests are needed at first; report tiredness, nausea or lost appetite. It must not be used in moderate or severe liver disease, or by adults as emergency prevention after exposure.
pregnancy: It has not been linked with birth defects, but starting it in pregnancy has caused severe liver damage. If you already take it, keep going and tell your team.
breastfeeding: It passes into milk. Your HIV team will advise on whether to breastfeed.
pregnancyRisk: caution
breastfeedingRisk: caution
cautionWith: [liver_disease]
