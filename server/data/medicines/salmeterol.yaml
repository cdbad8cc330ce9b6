name: Salmeterol
ingredients: [salmeterol]
route: inhaled
class: Long-acting airway opener
category: breathing
otherNames: [salmeterol xinafoate]
brands: [Serevent, Serevent Diskus, Serevent Accuhaler]
setId: 12d9728e-6b5c-4aee-bfb0-745e542ed2e4
boxedWarning: Used for asthma without an inhaled steroid, it increases the risk of dying from an attack. With asthma, always take your steroid inhaler as well.
uses: Keeps the airways open in COPD, and in asthma that an inhaled steroid alone does not control.
dosage: With the powder inhaler, take 1 inhalation twice a day, from age 4. Extra doses are unsafe.
doseFacts:
  - { label: Twice a day, value: 1 inhalation }
interactions: Ritonavir, clarithromycin and ketoconazole greatly raise its level and can disturb heart rhythm. Beta blockers oppose it. Do not use another inhaler containing a long-acting beta agonist.
warnings: It is too slow for an attack, so keep your reliever with you and get help if you need that more often. Wheeze right after a dose, chest pain or a racing heart needs urgent care. The powder contains milk protein and must not be used with a severe milk allergy.
pregnancy: Studies have not found a risk of birth defects, and well-controlled asthma protects the baby.
breastfeeding: Blood levels after inhaling are low, so little should reach the milk.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease, asthma]
