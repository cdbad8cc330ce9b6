name: Fluticasone with salmeterol
ingredients: [fluticasone, salmeterol]
route: inhaled
class: Steroid and long-acting bronchodilator
category: breathing
otherNames: []
brands: [Advair, Seretide, Wixela Inhub, Advair Diskus, Advair HFA, AirDuo, Sirdupla, AirFluSal, Seroflo, Sereflo]
setId: 1ce604aa-2535-4a3c-a64d-092f5d4f8194
uses: Keeps asthma or COPD under control day to day. It is not for sudden breathlessness.
dosage: With the powder inhaler, take 1 inhalation twice a day and no more, then rinse your mouth. Children aged 4 to 11 use the 100/50 strength, and the US dose for COPD is the 250/50. Aerosol versions have their own directions.
doseFacts:
  - { label: Powder inhaler, value: 1 inhalation }
  - { label: How often, value: Twice a day }
interactions: Ritonavir and ketoconazole increase both its steroid and its heart effects. Beta blockers can block it, and tricyclics or MAOIs strengthen its effect on the heart. Do not add another inhaler containing salmeterol, formoterol or vilanterol.
warnings: Needing your reliever more often means you should be seen soon. It can cause thrush, tremor and palpitations, and pneumonia in people with COPD. The powder is unsafe with a severe milk protein allergy.
pregnancy: Trial data are limited, but it is usually continued so that asthma stays controlled.
breastfeeding: Neither ingredient has been measured in milk; the amounts are expected to be very small.
pregnancyRisk: low
breastfeedingRisk: low
cautionWith: [heart_disease]
