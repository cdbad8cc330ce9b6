name: Norgestrel
ingredients: [norgestrel]
route: oral
class: Progestogen-only contraceptive pill
category: womens_health
otherNames: []
brands: [Opill, Ovrette]
setId: 303264da-c919-e0ce-e063-6394a90a4cc7
isOverTheCounter: true
uses: Prevents pregnancy when taken every day. It is not a morning-after pill.
dosage: Take 1 tablet at the same time daily, with no break between packs. Use condoms for 48 hours when you first start, if you are over 3 hours late, or if you vomit within 4 hours of a tablet.
doseFacts:
  - { label: Same time daily, value: 1 tablet }
  - { label: Counts as late after, value: 3 hours }
interactions: Some medicines for epilepsy, TB, HIV and lung artery pressure, and St John's wort, can make it fail. Ask first if you have taken ulipristal in the past 5 days.
warnings: Do not use it if you have ever had breast cancer. Irregular bleeding is common, but sudden one-sided belly pain or yellow skin needs urgent care. Test for pregnancy if a period is late after missed tablets.
pregnancy: It is not for use in pregnancy, so see a doctor if you conceive. Tablets taken before you knew are not known to cause harm.
breastfeeding: Progestogen-only pills are suitable while breastfeeding.
pregnancyRisk: avoid
breastfeedingRisk: low
cautionWith: [cancer, liver_disease]
