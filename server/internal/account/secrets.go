package account

import (
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/hex"
	"fmt"
	"math/big"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"
)

// preHashKey makes pre-hashes differ from the plain SHA-256 digests in leaked password lists.
// It is not a secret. Changing it invalidates every stored password.
const preHashKey = "nangan-password-v1"

// HashToken returns the stored form of a session token or link token.
func HashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}

func generateToken() string {
	return rand.Text()
}

func generateSMSCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return "", fmt.Errorf("generate SMS code: %w", err)
	}
	return fmt.Sprintf("%06d", number), nil
}

func hashPassword(password string, cost int) (string, error) {
	hash, err := bcrypt.GenerateFromPassword(preHashPassword(password), cost)
	if err != nil {
		return "", fmt.Errorf("hash password: %w", err)
	}
	return string(hash), nil
}

func isPasswordCorrect(hash, password string) bool {
	return bcrypt.CompareHashAndPassword([]byte(hash), preHashPassword(password)) == nil
}

// preHashPassword fits any password into bcrypt's 72 bytes, which hold only 24 Thai letters.
// NFKC makes the same characters match across keyboards that encode them differently.
func preHashPassword(password string) []byte {
	mac := hmac.New(sha256.New, []byte(preHashKey))
	mac.Write([]byte(norm.NFKC.String(password)))
	return base64.StdEncoding.AppendEncode(nil, mac.Sum(nil))
}
