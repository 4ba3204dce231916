export { filePlace } from '../../services/backup/filePlace';
