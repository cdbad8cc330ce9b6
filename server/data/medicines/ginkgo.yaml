name: Ginkgo
ingredients: [ginkgo biloba extract]
route: oral
class: Herbal supplement
category: supplements
otherNames: [ginkgo biloba, gingko, maidenhair tree, ginkgo biloba leaf extract]
brands: [Ginkgold, Ginkoba, Tebonin]
setId: null
isOverTheCounter: true
uses: Sold for memory and circulation, although large trials have not shown that it prevents dementia.
dosage: Extracts vary from maker to maker and there is no agreed dose. Stay within the directions on the pack.
interactions: It may add to bleeding with warfarin, other blood thinners, aspirin or anti-inflammatories. It may weaken efavirenz and epilepsy medicines.
warnings: It can cause headache and stomach upset, and seizures have been reported. Tell your surgeon or dentist that you take it, and see a doctor about unusual bruising.
pregnancy: Best avoided, since it may increase bleeding around the birth.
breastfeeding: There is no reliable information on its safety for a baby.
pregnancyRisk: caution
breastfeedingRisk: unknown
cautionWith: [epilepsy]
