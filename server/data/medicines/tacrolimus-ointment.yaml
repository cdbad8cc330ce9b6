name: Tacrolimus ointment
ingredients: [tacrolimus]
route: topical
class: Steroid-free eczema ointment
category: skin
otherNames: [topical tacrolimus]
brands: [Protopic]
setId: 1bf44a84-14fd-4f80-ad8a-99b1431d631f
boxedWarning: Rare skin cancers and lymphomas have been reported in users, though no link is proven. Avoid continuous long-term use, treat only skin with eczema, and do not use it under age 2.
uses: Treats moderate to severe eczema when other creams have failed or are unsuitable.
dosage: Rub a thin layer into the eczema twice a day until it clears, without airtight dressings. Adults may use the 0.03% or 0.1% strength, and children aged 2 to 15 only 0.03%. See your doctor if it is no better in 6 weeks.
doseFacts:
  - { label: Adults, value: 0.03% or 0.1% }
  - { label: Age 2 to 15, value: 0.03% }
  - { label: How often, value: Twice a day }
interactions: Interactions are unlikely. If you treat most of your body, erythromycin and azole antifungals could raise the little that is absorbed.
warnings: Burning is common in the first days. Keep treated skin out of the sun and off sunbeds. Painful blisters, weeping skin or swollen glands needs prompt care, and it is not for people with weak immunity.
pregnancy: Experience with the ointment is too limited to judge, though absorption is minimal.
breastfeeding: Very little could reach the milk, but the label is cautious. Never put it on the nipples.
pregnancyRisk: unknown
breastfeedingRisk: unknown
alcohol: Drinking may make your face flush and feel hot.
cautionWith: [weak_immune_system]
