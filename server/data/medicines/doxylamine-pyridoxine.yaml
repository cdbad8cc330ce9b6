name: Doxylamine with pyridoxine
ingredients: [doxylamine, pyridoxine]
route: oral
class: Pregnancy sickness medicine
category: womens_health
otherNames: [doxylamine with vitamin B6]
brands: [Diclegis, Xonvea, Bonjesta, Diclectin, Bendectin, Doxinate, Cariban]
setId: 3670d66e-c1e4-42ce-8760-c3d5accad925
uses: Treats nausea and vomiting in pregnancy when changes to diet and routine have not helped.
dosage: Start with two delayed-release tablets at bedtime. If needed, add one in the morning from day 3 and one mid-afternoon from day 4, making four at most. Bonjesta tablets are stronger, so these counts do not apply to them.
interactions: It must not be taken with an MAOI. Sleeping tablets and other sedatives can cause severe drowsiness with it.
warnings: Do not drive until your prescriber agrees. Seek care the same day if you cannot keep fluids down or pass little urine. Mention glaucoma, a stomach ulcer or trouble passing urine before you start.
pregnancy: It is made for use in pregnancy, and many studies show no increase in birth defects.
breastfeeding: The label advises against breastfeeding, as babies may become sedated or irritable.
pregnancyRisk: low
breastfeedingRisk: avoid
food: Take it on an empty stomach with water; food delays it.
alcohol: Alcohol with it can make you drowsy enough to fall.
cautionWith: [asthma]
