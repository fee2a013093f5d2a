export { CompanyList as default } from '@/components/companies/CompanyList';
