name: Budesonide with formoterol
ingredients: [budesonide, formoterol]
route: inhaled
class: Steroid with long-acting airway opener
category: breathing
otherNames: [budesonide with eformoterol]
brands: [Symbicort, Breyna, DuoResp Spiromax, Fobumix, Foracort, Vannair, Alenia]
setId: fafa4cf1-99c2-43d5-73ad-51f256de3be0
uses: Keeps asthma under control from age 6, and reduces symptoms and flare-ups in COPD.
dosage: With the US aerosol inhaler, take 2 puffs morning and evening, about 12 hours apart, then rinse and spit. Powder inhalers come in other strengths, and some need fewer puffs. Use extra puffs as a reliever only if your own asthma plan says to; the US label does not cover that.
doseFacts:
  - { label: US aerosol inhaler, value: 2 puffs }
  - { label: How often, value: Twice a day }
interactions: Do not add another long-acting opener such as salmeterol. Beta blockers oppose it, while ritonavir and ketoconazole increase steroid side effects.
warnings: Get urgent help if your breathing worsens or your reliever stops working. It can cause oral thrush, tremor and palpitations, and makes pneumonia likelier in COPD.
pregnancy: Studies of inhaled budesonide are reassuring, and the combination is normally continued to keep asthma controlled.
breastfeeding: Very little budesonide enters milk. Formoterol has not been measured, but inhaled doses are small.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease]
