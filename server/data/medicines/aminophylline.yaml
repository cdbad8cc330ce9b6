name: Aminophylline
ingredients: [aminophylline]
route: injection
class: Xanthine airway opener
category: breathing
otherNames: [theophylline ethylenediamine]
brands: [Phyllocontin]
setId: 3f000254-a9f1-c8c7-e063-6394a90aa33f
uses: Added to inhalers and steroids in hospital for a severe flare of asthma or COPD. The body turns it into theophylline.
dosage: It is given by drip, at a rate worked out for each person. Blood tests aim for a theophylline level of 10 to 20 mcg/mL. Phyllocontin tablets are not covered by this label, so follow your prescription.
interactions: Ciprofloxacin, erythromycin, clarithromycin, cimetidine and fluvoxamine can push it to toxic levels. Rifampicin, carbamazepine and smoking lower it. Tell staff if you already take theophylline.
warnings: Repeated vomiting, a racing or uneven pulse, or a fit can mean the level is too high. Babies, people over 60 and those with fever, heart failure or liver disease clear it slowly.
pregnancy: Good studies are lacking, and levels need closer watching late in pregnancy.
breastfeeding: It passes into milk and can make a baby irritable or wakeful.
pregnancyRisk: unknown
breastfeedingRisk: caution
food: Caffeine adds to its side effects.
cautionWith: [stomach_ulcer, epilepsy, heart_disease, heart_failure, liver_disease]
